import { memo } from 'react';

import { CourtThumbnail } from '../court/CourtThumbnail';

/** A small court with the zones of all of workout's drills highlighted. */
export const WorkoutThumbnail = memo(function WorkoutThumbnail({ workout, width }) {
  return (
    <CourtThumbnail width={width} zoneIds={workout.drills.flatMap((drill) => drill.zoneIds)} />
  );
});
