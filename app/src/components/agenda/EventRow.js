import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {joined, roundText, withFlag} from '../../utils/wording';
import {AgendaRow} from './AgendaRow';

export const EventRow = memo(function EventRow({
  row: {event, status, dates, day},
}) {
  const navigation = useNavigation();
  return (
    <AgendaRow
      day={day}
      title={withFlag(event)}
      spokenTitle={event.name}
      detail={joined(roundText(event), dates)}
      status={status}
      onPress={() => navigation.navigate('event', {id: event.id})}
    />
  );
});
