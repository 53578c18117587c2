import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {colours} from '../../constants/theme';
import {selectIsFavourite} from '../../store/favouritesSlice';
import {spoken, UNKNOWN} from '../../utils/wording';
import {StarGlyph} from '../icons';
import {Tappable} from '../Tappable';
import {ThemedText} from '../ThemedText';
import {columns} from './columns';

/** A driver or team in a table, leading to its profile. `children` are its cells, and `facts` say them aloud. */
export function CompetitorRow({
  subjectType,
  id,
  position,
  name,
  detail,
  facts,
  children,
  below,
}) {
  const navigation = useNavigation();
  const starred = useSelector(state =>
    selectIsFavourite(state, subjectType, id),
  );
  return (
    <Tappable
      label={spoken(
        position && `Position ${position}`,
        name,
        detail,
        ...facts,
        starred && 'favourite',
      )}
      onPress={() => navigation.navigate(subjectType, {id})}
      style={[columns.row, styles.row, starred && styles.starred]}
    >
      <ThemedText variant="number" style={columns.position}>
        {position ?? UNKNOWN}
      </ThemedText>
      <View style={columns.name}>
        <ThemedText variant="strong">{name}</ThemedText>
        {Boolean(detail) && (
          <ThemedText variant="caption" tone="muted">
            {detail}
          </ThemedText>
        )}
      </View>
      {starred && <StarGlyph filled size={14} color={colours.accent} />}
      {children}
      {below}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 54, paddingVertical: 9, alignContent: 'center'},
  starred: {backgroundColor: colours.accentPale},
});
