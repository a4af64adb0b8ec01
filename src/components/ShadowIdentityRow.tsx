import type {PropsWithChildren, ReactNode} from 'react';
import {useUnits} from '../contexts/useSettings';
import {formatDistanceTimePace} from '../domain/format';
import type {ShadowSummary, Units} from '../domain/models';
import {AppText} from './AppText';
import {CHARACTER_PROFILES, CharacterAvatar} from './CharacterAvatar';
import {IconBadge} from './IconBadge';
import {describeRecord} from './RaceRecord';
import {Fill, Row} from './Row';

export const NO_SHADOW_TITLE = 'No Shadow – free run';

/** The VoiceOver label of a control that shows `shadow`. */
export function describeShadow(shadow: ShadowSummary, units: Units): string {
  return [
    shadow.name,
    CHARACTER_PROFILES[shadow.character].name,
    formatDistanceTimePace(shadow.totalMeters, shadow.totalSeconds, units),
    describeRecord(shadow),
  ].join(', ');
}

interface ShadowIdentityRowProps extends PropsWithChildren {
  /** Undefined for a free run. */
  shadow: ShadowSummary | undefined;
  freeRunDetail?: string;
  overline?: string;
  /** Beside the name. */
  record?: ReactNode;
}

/** Avatar, name and figures, with `children` at the trailing edge. */
export function ShadowIdentityRow({
  shadow,
  freeRunDetail,
  overline,
  record,
  children,
}: ShadowIdentityRowProps): ReactNode {
  const units = useUnits();
  return (
    <Row>
      {shadow ? (
        <CharacterAvatar character={shadow.character} />
      ) : (
        <IconBadge icon="ghost-outline" size={52} color="shadow" />
      )}
      <Fill>
        {overline && (
          <AppText variant="label" color="secondaryText">
            {overline}
          </AppText>
        )}
        <Row gap={8}>
          <Fill>
            <AppText variant="subheading" numberOfLines={overline ? 1 : 2}>
              {shadow?.name ?? NO_SHADOW_TITLE}
            </AppText>
          </Fill>
          {record}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {shadow
            ? formatDistanceTimePace(
                shadow.totalMeters,
                shadow.totalSeconds,
                units,
              )
            : freeRunDetail}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}
