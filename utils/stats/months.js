import dayjs from 'dayjs';

/** Groups sessions, which are newest first, into SectionList sections by local month. */
export function groupSessionsByMonth(sessions) {
  const sections = [];
  let monthStartTime = Infinity;
  for (const session of sessions) {
    if (session.startedAt < monthStartTime) {
      const month = dayjs(session.startedAt).startOf('month');
      monthStartTime = month.valueOf();
      sections.push({ key: month.format('YYYY-MM'), title: month.format('MMMM YYYY'), data: [] });
    }
    sections.at(-1).data.push(session);
  }
  return sections;
}
