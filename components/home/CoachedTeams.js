import { SectionHeader } from '../layout/SectionHeader';
import { CoachedTeamCard } from '../teams/CoachedTeamCard';

/** Home's section of the teams that the user coaches. onOpenTeam receives the team's id. */
export function CoachedTeams({ summaries, onOpenTeam }) {
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coaching" />
      {summaries.map((summary) => (
        <CoachedTeamCard key={summary.teamId} summary={summary} onPress={onOpenTeam} />
      ))}
    </>
  );
}
