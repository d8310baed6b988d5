import { useState } from 'react';

import { COLORS } from '../../constants/theme';
import { createPeriodFilter, createTeamFilter } from '../../utils/stats/filters';
import { PERIODS } from '../../utils/stats/periods';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CardList } from '../common/CardList';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Chip } from '../form/Chip';
import { BottomSheet } from '../overlay/BottomSheet';
import { PeriodChips } from './PeriodChips';

/** Picks a period or one of teams, each `{ teamId, teamName }`. onChange receives the new filter. */
export function StatsFilterBar({ filter, teams, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasTeamFilter = filter.teamId !== null;

  function chooseTeam(team) {
    setIsSheetOpen(false);
    onChange(createTeamFilter(team));
  }

  return (
    <>
      <PeriodChips
        value={hasTeamFilter ? null : PERIODS[filter.periodId]}
        onChange={(period) => onChange(createPeriodFilter(period))}
      >
        {teams.length > 0 && (
          <Chip
            label="Team"
            accessibilityLabel="Filter by team"
            trailingIcon="chevron-down"
            isSelected={hasTeamFilter}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </PeriodChips>
      {hasTeamFilter && (
        <AppText variant="captionStrong" color={COLORS.textSecondary}>
          {filter.description}
        </AppText>
      )}
      {isSheetOpen && (
        <BottomSheet title="Show work assigned by" onDismiss={() => setIsSheetOpen(false)}>
          <CardList>
            {teams.map((team) => (
              <ListRow
                key={team.teamId}
                role="radio"
                aria-label={team.teamName}
                aria-checked={team.teamId === filter.teamId}
                leading={<Avatar name={team.teamName} />}
                title={team.teamName}
                trailing={
                  team.teamId === filter.teamId ? (
                    <Icon name="radiobox-marked" color={COLORS.primary} />
                  ) : (
                    <Icon name="radiobox-blank" color={COLORS.outline} />
                  )
                }
                onPress={() => chooseTeam(team)}
              />
            ))}
          </CardList>
        </BottomSheet>
      )}
    </>
  );
}
