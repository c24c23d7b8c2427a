import {isEqual} from 'es-toolkit';
import {useRef, useState} from 'react';
import {logActivity} from '@/domain/day/activityCommands';
import type {FormKind} from '@/domain/day/kinds';
import {rigOf} from '@/domain/day/readings';
import type {Sheet} from '@/domain/day/records';
import {isRefusal, type Refusal} from '@/domain/day/refusal';
import {perform} from '@/entities/ledger/model/perform';
import {
  draftOf,
  readDraft,
  type DetailsDraft,
} from '@/entities/workday/model/detailsDraft';
import {t} from '@/shared/i18n/i18n';
import {useDiscardGuard} from '@/shared/navigation/useDiscardGuard';
import {showToast} from '@/shared/ui/toast';

interface LogForm {
  value: DetailsDraft;
  onChange: (draft: DetailsDraft) => void;
  refusal: Refusal | null;
  save: () => Promise<void>;
}

export function useLogActivity(kind: FormKind, sheet: Sheet): LogForm {
  const [blank] = useState(() =>
    draftOf({newTrailerId: rigOf(sheet).trailerId}),
  );
  const [value, setValue] = useState(blank);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const leave = useDiscardGuard(!isEqual(value, blank));
  // Stays set after a save, so that a tap on the leaving screen logs nothing twice.
  const taken = useRef(false);

  async function save(): Promise<void> {
    if (taken.current) return;
    taken.current = true;
    const details = readDraft(value);
    const outcome = isRefusal(details)
      ? details
      : await perform(logActivity(kind, details));
    taken.current = outcome.type === 'accepted';
    if (outcome.type === 'refused') setRefusal(outcome);
    if (outcome.type !== 'accepted') return;
    showToast({
      tone: 'success',
      message: t('day.saved', {action: t(`day.kind.${kind}`)}),
    });
    leave();
  }

  return {
    value,
    refusal,
    save,
    onChange: draft => {
      setValue(draft);
      setRefusal(null);
    },
  };
}
