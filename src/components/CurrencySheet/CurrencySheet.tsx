import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { searchCurrencies } from '../../domain/currencies';
import { SPACING } from '../../styles/tokens';
import { TextField } from '../Field/TextField';
import { Icon } from '../Icon/Icon';
import { OptionRow } from '../Row/OptionRow';
import { Sheet } from '../Sheet/Sheet';
import { StatusMessage } from '../StatusMessage/StatusMessage';

interface CurrencySheetProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet({
  selectedCode,
  onSelect,
  onClose,
}: CurrencySheetProps) {
  const [query, setQuery] = useState('');
  return (
    <Sheet title="Currency" hasOwnList onClose={onClose}>
      <TextField
        label="Search currencies"
        isLabelHidden
        placeholder="Code, name or country"
        leading={
          <Icon name="magnifying-glass" size={14} color="textSecondary" />
        }
        style={styles.searchInput}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchCurrencies(query, selectedCode)}
        keyExtractor={({ code }) => code}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            title={code}
            subtitle={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <StatusMessage
            icon="magnifying-glass"
            title="No currency found"
            message="Try its three-letter code, such as EUR."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ searchInput: { marginLeft: SPACING.xs } });
