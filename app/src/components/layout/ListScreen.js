import {FlashList} from '@shopify/flash-list';
import {useScreenScrolling} from '../../hooks/useScreenScrolling';
import {GroupLabel} from '../GroupLabel';
import {ScreenFrame} from './ScreenFrame';

const keyOf = item => item.key ?? item.id;
const kindOf = item => item.kind ?? 'row';

// Otherwise the list scrolls to follow a row that a toggle, a search or an overtake has moved.
const STAY_PUT = {disabled: true};

/** A long list under `header`. An item of the kind "label" is drawn as one, and the others by `renderRow`. */
export function ListScreen({items, renderRow, header, empty, footer}) {
  return (
    <ScreenFrame>
      <FlashList
        {...useScreenScrolling()}
        data={items}
        renderItem={({item}) =>
          item.kind === 'label' ? (
            <GroupLabel>{item.text}</GroupLabel>
          ) : (
            renderRow(item)
          )
        }
        keyExtractor={keyOf}
        getItemType={kindOf}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </ScreenFrame>
  );
}
