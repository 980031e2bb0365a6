import type {
  Equipment,
  EquipmentChange,
  EquipmentFields,
} from '@shift-staff/core/food-safety/schemas';
import {
  EQUIPMENT_KINDS,
  isValidRange,
  parseTemperature,
  USUAL_RANGES,
  type EquipmentKind,
  type TemperatureRange,
} from '@shift-staff/core/food-safety/temperature';
import { NAME_MAX_LENGTH } from '@shift-staff/core/shared/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, ErrorNote, Field, Sheet } from '@/components/kit';
import { askToConfirm } from '@/contexts/feedback';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useDegrees } from '@/hooks/useDegrees';
import { useWrite } from '@/hooks/useWrite';
import { addEquipment, changeEquipment } from '@/services/foodSafety';
import { newId } from '@/services/ids';
import { TemperatureField } from './TemperatureField';

interface Props {
  /** Without it, the sheet adds new equipment. */
  unit?: Equipment;
  onClose: () => void;
}

export function EquipmentSheet({ unit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { plain } = useDegrees();
  const { location } = useWorkplace();
  const typedRange = (
    range: TemperatureRange,
  ): { min: string; max: string } => ({
    min: plain(range.min_c),
    max: plain(range.max_c),
  });
  const [id] = useState(newId);
  const [initial] = useState({
    name: unit?.name ?? '',
    kind: unit?.kind ?? 'fridge',
    ...typedRange(unit ?? USUAL_RANGES.fridge),
  });
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const saving = useWrite({
    send: (send: () => Promise<Equipment>) => send(),
    causes: ['food_safety.updated'],
    inlineError: true,
  });

  const name = form.name.trim();
  const min_c = parseTemperature(form.min);
  const max_c = parseTemperature(form.max);
  const range = min_c === null || max_c === null ? null : { min_c, max_c };
  const isBackwards = range !== null && !isValidRange(range);
  const limitError = (limit: number | null): string | null =>
    tried && limit === null ? t('foodSafety.notATemperature') : null;

  /** The range follows the kind until someone has typed their own. */
  function chooseKind(kind: EquipmentKind): void {
    const usual = USUAL_RANGES[form.kind];
    const isUsual = min_c === usual.min_c && max_c === usual.max_c;
    setForm({ ...form, kind, ...(isUsual && typedRange(USUAL_RANGES[kind])) });
  }

  function change(fields: EquipmentChange): void {
    saving.mutate(() => changeEquipment(unit?.id ?? id, fields), {
      onSuccess: onClose,
    });
  }

  function save(): void {
    setTried(true);
    if (name === '' || !range || isBackwards) return;
    const fields: EquipmentFields = { name, kind: form.kind, ...range };
    if (unit) change(fields);
    else
      saving.mutate(
        () => addEquipment({ ...fields, id, location_id: location.id }),
        { onSuccess: onClose },
      );
  }

  async function retire(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('foodSafety.retireQuestion', { name: initial.name }),
      message: t('foodSafety.retireDetail'),
      confirmLabel: t('foodSafety.retire'),
      destructive: true,
    });
    if (agreed) change({ retired: true });
  }

  return (
    <Sheet
      title={t(unit ? 'foodSafety.editEquipment' : 'foodSafety.addEquipment')}
      onClose={onClose}
      hasChanges={JSON.stringify(form) !== JSON.stringify(initial)}
      foot={
        <>
          <ErrorNote error={saving.error} />
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={save}
          />
        </>
      }
    >
      <Field
        label={t('foodSafety.name')}
        value={form.name}
        onChangeText={(typed) => setForm({ ...form, name: typed })}
        maxLength={NAME_MAX_LENGTH}
        error={tried && name === '' ? t('common.required') : null}
      />
      <Chips
        showLabel
        label={t('foodSafety.kind')}
        value={form.kind}
        onChange={chooseKind}
        options={EQUIPMENT_KINDS.map((value) => ({
          value,
          label: t(`foodSafety.kinds.${value}`),
        }))}
      />
      <TemperatureField
        label={t('foodSafety.lowest')}
        value={form.min}
        onChange={(min) => setForm({ ...form, min })}
        error={limitError(min_c)}
      />
      <TemperatureField
        label={t('foodSafety.highest')}
        value={form.max}
        onChange={(max) => setForm({ ...form, max })}
        hint={unit && t('foodSafety.rangeKept')}
        error={
          tried && isBackwards
            ? t('foodSafety.errors.range_invalid')
            : limitError(max_c)
        }
      />
      {unit && (
        <Button
          variant="dangerLink"
          icon="archive"
          label={t('foodSafety.retire')}
          onPress={() => void retire()}
        />
      )}
    </Sheet>
  );
}
