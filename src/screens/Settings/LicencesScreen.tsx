import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {LICENCE_NOTICES, type LicenceNotice} from '../../assets/licences';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {BackHeader} from '../../components/Headers';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/screenLayout';
import {Touchable} from '../../components/Touchable';

function LicenceCard({title, text}: LicenceNotice): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.title}>
          <Fill>
            <AppText variant="strong">{title}</AppText>
          </Fill>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
          />
        </Row>
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </Card>
  );
}

export function LicencesScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Licences" />}>
      <FlatList
        contentContainerStyle={useContentStyle('homeIndicator')}
        data={LICENCE_NOTICES}
        initialNumToRender={14}
        keyExtractor={notice => notice.title}
        renderItem={({item}) => <LicenceCard {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, gap: 0},
  title: {paddingVertical: 14},
  text: {paddingBottom: 16},
});
