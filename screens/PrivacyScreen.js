import { Fragment } from 'react';

import { FactList } from '../components/common/FactList';
import { IconSquare } from '../components/common/IconSquare';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { PRIVACY_SECTIONS } from '../constants/privacy';
import { COLORS } from '../constants/theme';

export function PrivacyScreen({ navigation }) {
  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <ScreenTitle
        title="Privacy"
        subtitle="Your shots are yours."
        trailing={<IconSquare icon="shield-lock-outline" color={COLORS.success} size={56} />}
      />
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <FactList facts={facts} />
        </Fragment>
      ))}
    </Screen>
  );
}
