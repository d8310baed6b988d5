/** @cloud-functions */
import { createAssignment, createTeamWithPlayer } from '../support/fixtures';
import { launchPhone } from '../support/phone';

let team;
let player;
let phone;

beforeAll(async () => {
  ({ team, player } = await createTeamWithPlayer());
  await createAssignment(team, { name: 'Corner work' });
});

beforeEach(async () => {
  phone = await launchPhone(player);
  await phone.openTab('Teams');
});

test("counts a joined team's pending work", async () => {
  expect(await phone.findByLabelText(`${team.name}, 1 workout to do`)).toBeOnTheScreen();
});

test("opens a joined team's assignments", async () => {
  await phone.press(`${team.name}, 1 workout to do`);

  expect(await phone.findByLabelText(/^Start Corner work/)).toBeOnTheScreen();
});
