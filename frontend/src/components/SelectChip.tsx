import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filterByText } from '@/lib/textFilter';
import { type AccentName, spacing, useTheme } from '@/lib/theme';

import { RowCard } from './Card';
import { CardList } from './CardList';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoMatchesState } from './NoMatchesState';
import { ScrollContent } from './Screen';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SHORT_LIST_MAX_LENGTH = 16;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice sheet. A long list gets a text filter. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>): ReactNode {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        trailing={isSelected && <Icon name="checkmark-circle" size={22} color={accents.primary.color} />}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length <= SHORT_LIST_MAX_LENGTH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ScrollContent>
          <RowCard>
            {options.map((option) => (
              <Fragment key={option.label}>{renderOption(option)}</Fragment>
            ))}
          </RowCard>
        </ScrollContent>
      </Sheet>
    );
  }

  const matches = filterByText(options, query, ({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`),
  );
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('tabs.search')} style={styles.field} />
      {matches.length > 0 ? (
        <CardList scrollResetKey={query} data={matches} renderRow={renderOption} />
      ) : (
        <NoMatchesState onReset={() => setQuery('')} />
      )}
    </Sheet>
  );
}

interface SelectChipProps<Value> {
  title: string;
  options: Option<Value>[];
  /** Null is "All". */
  value: Value | null;
  onChange: (value: Value | null) => void;
  accent?: AccentName;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({ title, options, value, onChange, accent }: SelectChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        aria-label={`${title}: ${selectedLabel ?? t('all')}`}
        isSelected={value !== null}
        accent={accent}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: t('all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
