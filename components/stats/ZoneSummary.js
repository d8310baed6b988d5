import { COLORS } from '../../constants/theme';
import { MIN_SAMPLE_ATTEMPTS } from '../../utils/heatScale';
import { calculateProDifference, getProPercentage } from '../../utils/stats/proAverages';
import { formatPointsPerShot } from '../../utils/stats/shotValues';
import { Pill } from '../common/Pill';
import { StatTiles } from '../common/StatTiles';
import { ChangePill } from './ChangePill';
import { PercentageHero } from './PercentageHero';

/** A zone's FG%, points per shot and NBA average. totals.attempts must not be 0. */
export function ZoneSummary({ zoneId, totals }) {
  const pill =
    totals.attempts < MIN_SAMPLE_ATTEMPTS ? (
      <Pill label="low sample" />
    ) : (
      <ChangePill change={calculateProDifference(zoneId, totals)} caption="vs. pros" />
    );

  return (
    <>
      <PercentageHero
        label="FG%"
        totals={totals}
        pill={pill}
        thumbnailProps={{ zoneIds: [zoneId] }}
      />
      <StatTiles
        tiles={[
          {
            label: 'Points per shot',
            value: formatPointsPerShot(zoneId, totals),
            color: COLORS.primary,
          },
          { label: 'NBA average', value: `${getProPercentage(zoneId)}%` },
        ]}
      />
    </>
  );
}
