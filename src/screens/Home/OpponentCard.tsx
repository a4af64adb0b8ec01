import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {RaceRecord} from '../../components/RaceRecord';
import {Fill, Row} from '../../components/Row';
import {
  describeShadow,
  NO_SHADOW_TITLE,
  ShadowIdentityRow,
} from '../../components/ShadowIdentityRow';
import {Touchable} from '../../components/Touchable';
import {useSettings} from '../../contexts/useSettings';
import {useShadow} from '../../contexts/useShadows';
import {useRepositoryState} from '../../contexts/useTaskState';
import {formatHeadStart} from '../../domain/format';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {RepositoryState} from '../../storage/types';
import {layout} from '../../theme/layout';

function getFreeRunDetail({runs, shadows}: RepositoryState): string {
  if (shadows.length > 0) {
    return 'Tap to choose a Shadow to race.';
  }
  return runs.length > 0
    ? 'Turn a run into a Shadow to race it.'
    : 'Record your first run to create a Shadow.';
}

export function OpponentCard(): ReactNode {
  const navigation = useRootNavigation();
  const {selectedShadowId, shadowDelaySeconds, units} = useSettings();
  const shadow = useShadow(selectedShadowId);
  const freeRunDetail = useRepositoryState(getFreeRunDetail);
  const headStartText = formatHeadStart(shadowDelaySeconds);
  const description = shadow ? describeShadow(shadow, units) : NO_SHADOW_TITLE;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Choose Shadow: ${description}`}
        onPress={() => navigation.navigate('ShadowPicker')}
        style={styles.opponent}>
        <ShadowIdentityRow
          shadow={shadow}
          freeRunDetail={freeRunDetail}
          overline={shadow && 'Racing'}
          record={shadow && <RaceRecord shadow={shadow} size={23} />}>
          <Icon name="chevron-right" color="secondaryText" />
        </ShadowIdentityRow>
      </Touchable>
      {shadow && (
        <>
          <Divider />
          <Touchable
            aria-label={`Your head start: ${headStartText}`}
            onPress={() => navigation.navigate('HeadStart')}>
            <Row gap={4} style={styles.headStart}>
              <Fill>
                <AppText color="secondaryText">Your head start</AppText>
              </Fill>
              <AppText variant="strong">{headStartText}</AppText>
              <Icon name="unfold-more-horizontal" color="secondaryText" />
            </Row>
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, gap: 0},
  opponent: {paddingVertical: layout.gap},
  headStart: {minHeight: layout.touchTarget},
});
