import { within } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishAndReturnHome, logSet } from '../support/steps/liveSession';

const GREY = processColor('#2E2E2E');

function getZoneFill(phone, zoneId) {
  const court = phone.getByTestId('court-surface');
  const shape = within(court).getByTestId(`zone-shape-${zoneId}`, { includeHiddenElements: true });
  return shape.props.fill.payload;
}

test('Acceptance check 5, Low sample: a zone with 4 attempts is grey and marked "low sample"', async () => {
  const phone = await launchPhone(await createAccount());
  await phone.press('Start Free Session');
  await logSet(phone, 14, { attempts: 4, makes: 1 });
  await logSet(phone, 11, { attempts: 5, makes: 2 });
  await finishAndReturnHome(phone);

  await phone.openTab('Stats');

  expect(await phone.findByLabelText('Deep 3, 1 of 4, low sample')).toHaveTextContent(
    '1/4low sample',
  );
  expect(getZoneFill(phone, 14)).toBe(GREY);
  expect(phone.getByLabelText('Top 3, 2 of 5, 40.0%')).toHaveTextContent('40.0%2/5');
  expect(getZoneFill(phone, 11)).not.toBe(GREY);
});
