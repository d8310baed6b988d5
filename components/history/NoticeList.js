import { Banner } from '../feedback/Banner';

/** One Banner for each of notices. */
export function NoticeList({ notices }) {
  return notices.map((notice) => <Banner key={notice.message} {...notice} />);
}
