import { fold } from '@shift-staff/core/shared/fold';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import type { Choice } from './Chips';
import {
  FieldFrame,
  PickerBox,
  SearchBox,
  type FieldFrameProps,
} from './Field';
import { Icon } from './Icon';
import { RowText, useRowStyle } from './Menu';
import { Sheet } from './Sheet';
import { EmptyState } from './States';
import { Touch } from './Touch';

const SEARCH_FROM = 9;

interface Choosing<Value> {
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet of options, searchable once there are many. It closes on a choice. */
export function ChoiceSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
  foot,
}: Choosing<Value> & {
  title: string;
  onClose: () => void;
  foot?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const wanted = fold(search.trim());
  const found = options.filter(({ label, detail = '' }) =>
    fold(`${label} ${detail}`).includes(wanted),
  );
  return (
    <Sheet title={title} onClose={onClose} foot={foot} scroll={false}>
      {searchable && (
        <View style={styles.search}>
          <SearchBox
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={found}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        style={searchable && styles.steady}
        contentContainerStyle={styles.options}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('common.nothingFound')} />
        }
        renderItem={({ item }) => (
          <Touch
            role="radio"
            aria-checked={item.value === value}
            style={[rowStyle, styles.option]}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          >
            <RowText title={item.label} detail={item.detail} />
            {item.value === value && <Icon name="check" color="link" />}
          </Touch>
        )}
      />
    </Sheet>
  );
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...frame
}: Choosing<Value> & FieldFrameProps & { placeholder?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame {...frame}>
      <PickerBox
        label={frame.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={Boolean(frame.error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  // The sheet keeps its height while the results shrink.
  steady: { height: 440 },
  options: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
  option: { minHeight: 52 },
});
