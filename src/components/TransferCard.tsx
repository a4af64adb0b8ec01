import type {ReactNode} from 'react';
import {Card} from './Card';
import {SectionHeader} from './Headers';
import {ProgressBar} from './ProgressBar';

interface TransferCardProps {
  title: string;
  fraction: number;
}

/** The progress of an import, a backup or a restore. */
export function TransferCard({title, fraction}: TransferCardProps): ReactNode {
  return (
    <Card>
      <SectionHeader title={title} detail={`${Math.round(fraction * 100)}%`} />
      <ProgressBar label={title} fraction={fraction} />
    </Card>
  );
}
