import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatQuantity } from '../../utils/format';
import { FieldError } from '../form/FieldError';
import { SegmentedControl } from '../form/SegmentedControl';
import { PickerField } from './PickerField';
import { PlayerPickerSheet } from './PlayerPickerSheet';

function describeSelection(assigneeIds, players) {
  if (!players) return { label: 'Players', value: `${assigneeIds.length} chosen` };
  const names = players
    .filter((player) => assigneeIds.includes(player.userId))
    .map((player) => player.displayName);
  return {
    label: `${names.length} of ${formatQuantity(players.length, 'player')}`,
    value: names.join(', ') || 'No one chosen yet',
  };
}

/** The `assigneeIds` field of the workout form. roster is the result of useRoster. */
export function AssigneesField({ control, roster }) {
  const { field, fieldState } = useController({ control, name: 'assigneeIds' });
  const assigneeIds = field.value;
  // The subset outlives a switch to all players, so that switching back restores it.
  const [subsetIds, setSubsetIds] = useState(assigneeIds ?? []);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { players } = roster;

  function changeAudience(audience) {
    field.onChange(audience === 'all' ? null : subsetIds);
    setIsPickerOpen(audience === 'subset');
  }

  function changeSubset(userIds) {
    setSubsetIds(userIds);
    field.onChange(userIds);
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'all', label: players ? `All players (${players.length})` : 'All players' },
          { value: 'subset', label: 'Choose players' },
        ]}
        value={assigneeIds ? 'subset' : 'all'}
        onChange={changeAudience}
      />
      {assigneeIds && (
        <PickerField
          {...describeSelection(assigneeIds, players)}
          icon="account-multiple-outline"
          isInvalid={fieldState.invalid}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <PlayerPickerSheet
          roster={roster}
          selectedIds={subsetIds}
          onChange={changeSubset}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
