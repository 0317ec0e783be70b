import { registrationKey, registrationSchema, t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { useSuggestedVehicles, useVehicleSearch, type NamedVehicle } from '../../hooks/useVehicles';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { SearchField } from '../controls/Field';
import { Column, Row } from '../controls/Layout';
import { Text } from '../controls/Text';

const MOST_MATCHES = 8;

interface Props {
  /** Given where several can be chosen. */
  chosenIds?: readonly string[];
  onPick: (id: string, registration: string) => void;
  /** Given where a vehicle need not be in the fleet's list. */
  onUnlisted?: (registration: string) => void;
}

/** Likely vehicles as chips, with search under them. They give way to its results, which a keyboard would cover. */
export function VehiclePicker({ chosenIds, onPick, onUnlisted }: Props): ReactElement {
  const [text, setText] = useState('');
  const isOffered = ({ unlisted }: NamedVehicle): boolean => onUnlisted !== undefined || !unlisted;
  const suggested = useSuggestedVehicles().filter(isOffered);
  const found = useVehicleSearch(text);
  const isSearching = text.trim() !== '';
  const matches = isSearching ? found.matches.filter(isOffered) : [];
  const shown = matches.slice(0, MOST_MATCHES);
  const similar = found.similar.filter(isOffered);
  const isListed = shown.some(({ registration }) => registrationKey(registration) === registrationKey(text));
  const typed = onUnlisted && isSearching && !isListed ? registrationSchema.safeParse(text) : null;

  const chips = (vehicles: readonly NamedVehicle[]): ReactElement | null =>
    vehicles.length === 0 ? null : (
      <Row wrap style={{ alignItems: 'stretch' }}>
        {vehicles.map(({ id, registration, fleetNumber, unlisted }) => (
          <Chip
            key={id}
            label={registration}
            detail={unlisted ? t('notListed') : fleetNumber}
            role={chosenIds ? 'checkbox' : 'button'}
            isChosen={chosenIds?.includes(id)}
            onPress={() => onPick(id, registration)}
          />
        ))}
      </Row>
    );
  const remark = (words: string | undefined): ReactElement => (
    <Text variant="small" tone="neutral">
      {words}
    </Text>
  );

  return (
    <Column>
      {!isSearching && chips(suggested)}
      <SearchField label={t('app.vehicles.search')} value={text} onChangeText={setText} />
      {onUnlisted && !isSearching && remark(t('app.defectForm.unlistedHint'))}
      {chips(shown)}
      {matches.length > MOST_MATCHES &&
        remark(t('app.vehicles.moreMatches', { count: matches.length - MOST_MATCHES }))}
      {isSearching &&
        matches.length === 0 &&
        remark(t(found.isLoading ? 'app.loading' : 'app.vehicles.noMatch'))}
      {similar.length > 0 && remark(t('app.vehicles.similar'))}
      {chips(similar)}
      {typed?.success && (
        <Button
          kind="outline"
          icon="add"
          label={t('app.defectForm.useUnlisted', { registration: typed.data })}
          onPress={() => onUnlisted?.(typed.data)}
        />
      )}
      {typed?.error && matches.length === 0 && remark(typed.error.issues[0]?.message)}
    </Column>
  );
}
