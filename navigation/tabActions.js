import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { ROUTES } from './routes';

function openInTab(navigation, tabName, routeName, params) {
  navigation.popTo(ROUTES.tabs, {
    screen: tabName,
    params: { screen: routeName, params, initial: false, pop: routeName === ROUTES.teams },
  });
}

/** Closes the current full-screen route and opens routeName in the Teams tab. */
export function openInTeamsTab(navigation, routeName, params) {
  openInTab(navigation, ROUTES.teamsTab, routeName, params);
}

/** Closes the current full-screen route and opens routeName in the tab beneath it. */
export function openInCurrentTab(navigation, routeName, params) {
  const tabsRoute = navigation.getState().routes.find((route) => route.name === ROUTES.tabs);
  const tabName = getFocusedRouteNameFromRoute(tabsRoute) ?? ROUTES.homeTab;
  openInTab(navigation, tabName, routeName, params);
}
