import type {ReactNode} from 'react';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {useDeletion} from '../../contexts/useDeletion';
import type {RunSummary} from '../../domain/models';
import {useRootNavigation} from '../../navigation/useRootNavigation';

export function RunActionList({run}: {run: RunSummary}): ReactNode {
  const navigation = useRootNavigation();
  const {deleteRun} = useDeletion();

  return (
    <ListGroup>
      <ActionRow
        icon="pencil"
        title={run.name === null ? 'Name this run' : 'Rename run'}
        onPress={() => navigation.navigate('RenameRun', {runId: run.id})}
      />
      <ActionRow
        isDestructive
        icon="trash-can"
        title="Delete run"
        onPress={() => deleteRun(run.id)}
      />
    </ListGroup>
  );
}
