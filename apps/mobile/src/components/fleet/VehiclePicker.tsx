import { t, type Vehicle } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { useSuggestedVehicles, useVehicleSearch } from '../../hooks/useVehicles';
import { Chip } from '../controls/Chip';
import { SearchField } from '../controls/Field';
import { Column, Row } from '../controls/Layout';
import { Spinner } from '../controls/Placeholder';
import { Text } from '../controls/Text';

const MOST_MATCHES = 8;

interface Props {
  /** Given where several can be chosen. */
  chosenIds?: readonly string[];
  onPick: (id: string) => void;
}

/** Likely vehicles as chips, with search under them. */
export function VehiclePicker({ chosenIds, onPick }: Props): ReactElement {
  const [text, setText] = useState('');
  const suggested = useSuggestedVehicles();
  const { matches, similar, isLoading } = useVehicleSearch(text);
  const isSearching = text.trim() !== '';

  const chips = (vehicles: readonly Pick<Vehicle, 'id' | 'registration'>[]): ReactElement => (
    <Row wrap>
      {vehicles.map(({ id, registration }) => (
        <Chip
          key={id}
          label={registration}
          role={chosenIds ? 'checkbox' : 'button'}
          isChosen={chosenIds?.includes(id)}
          onPress={() => onPick(id)}
        />
      ))}
    </Row>
  );
  const remark = (words: string): ReactElement => (
    <Text variant="small" tone="neutral">
      {words}
    </Text>
  );

  return (
    <Column>
      {suggested.length > 0 ? (
        chips(suggested)
      ) : isLoading ? (
        <Spinner />
      ) : (
        remark(t('app.vehicles.noneOnPhone'))
      )}
      <SearchField label={t('app.vehicles.search')} value={text} onChangeText={setText} />
      {isSearching && matches.length > 0 && chips(matches.slice(0, MOST_MATCHES))}
      {isSearching &&
        matches.length > MOST_MATCHES &&
        remark(t('app.vehicles.moreMatches', { count: matches.length - MOST_MATCHES }))}
      {isSearching && matches.length === 0 && remark(t(isLoading ? 'app.loading' : 'app.vehicles.noMatch'))}
      {similar.length > 0 && remark(t('app.vehicles.similar'))}
      {similar.length > 0 && chips(similar)}
    </Column>
  );
}
