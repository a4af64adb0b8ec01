import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {useDeletion} from '../../contexts/useDeletion';
import type {RunSummary} from '../../domain/models';

export function DiscardOffer({run}: {run: RunSummary}): ReactNode {
  const {discardRun} = useDeletion();
  const [isKept, setIsKept] = useState(false);

  return (
    !isKept && (
      <Banner
        tone="warning"
        icon="ruler"
        title={`Only ${Math.floor(run.distanceMeters)} m recorded`}
        message="Started by mistake? You can discard this run.">
        <Row gap={24} style={styles.actions}>
          <Button variant="text" label="Keep" onPress={() => setIsKept(true)} />
          <Button
            variant="destructive"
            label="Discard"
            onPress={() => discardRun(run.id)}
          />
        </Row>
      </Banner>
    )
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end', marginBottom: -8, paddingRight: 4},
});
