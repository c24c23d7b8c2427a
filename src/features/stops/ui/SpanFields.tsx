import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Workday} from '@/domain/day/records';
import type {Span} from '@/domain/day/spans';
import type {Instant} from '@/domain/records/base';
import type {Saving} from '@/entities/sheet/model/useSaving';
import {TimeField} from '@/entities/sheet/ui/TimeField';
import {Button} from '@/shared/ui/Button';
import type {Times} from '../model/times';
import {SideBySide} from './SideBySide';

const fieldsOf = {
  stop: {start: 'arrivedAt', end: 'departedAt'},
  activity: {start: 'startedAt', end: 'endedAt'},
} as const;

interface Props {
  of: keyof typeof fieldsOf;
  workday: Workday;
  /** When the other stops, or the other activities, began. */
  otherStarts: Instant[];
  form: Pick<Saving, 'errorAt'> & {
    values: Times;
    set: (times: Partial<Times>) => void;
    span: Span | undefined;
    isMoment?: boolean;
  };
}

export function SpanFields({of, workday, otherStarts, form}: Props): ReactNode {
  const {t} = useTranslation();
  const {values, set, span, isMoment, errorAt} = form;
  const isLatest = otherStarts.every(at => at <= (span?.start ?? Infinity));
  const canRunOn = workday.status === 'open' && isLatest && !isMoment;

  const input = (edge: keyof Times): ReactNode => (
    <TimeField
      testID={`${edge}-time`}
      label={t(isMoment ? 'common.time' : `stops.${fieldsOf[of][edge]}`)}
      value={values[edge]}
      at={span?.[edge]}
      sheetDate={workday.date}
      error={errorAt(fieldsOf[of][edge])}
      onChange={time => set({[edge]: time})}
    />
  );

  return (
    <View>
      <SideBySide>
        {input('start')}
        {!isMoment && input('end')}
      </SideBySide>
      {canRunOn && values.end !== null && (
        <Button
          testID="clear-end"
          variant="plain"
          className="-mb-4 self-end px-0"
          label={t(`stops.runsOn.${of}`)}
          onPress={() => set({end: null})}
        />
      )}
    </View>
  );
}
