import { ActivityIndicator } from 'react-native';

import { COLORS } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';

const CONTENT_BY_STATUS = {
  signingOut: {
    icon: 'logout',
    title: 'Signing out',
    message: 'On a weak connection this can take a minute.',
  },
  deleting: {
    icon: 'trash-can-outline',
    color: COLORS.danger,
    title: 'Deleting your account',
    message: 'With a long history this can take a minute or two.',
  },
};

/** Fills the screen while status is 'signingOut' or 'deleting'. */
export function AccountProgress({ status }) {
  return (
    <EmptyState {...CONTENT_BY_STATUS[status]}>
      <ActivityIndicator size="large" color={COLORS.textSecondary} />
    </EmptyState>
  );
}
