import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

const WITH_SHEET = '?sheet';

const WITH_HOME: LinkingOptions<StackRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { initialRouteName: 'Rooms', screens: { Rooms: '', Settings: 'settings' } },
    Room: 'room/:roomId',
    Today: 'today/:whose?',
    Share: 'share',
    Join: 'join',
  },
};

const WITHOUT_HOME: LinkingOptions<StackRoutes>['config'] = {
  initialRouteName: 'Onboarding',
  screens: { Onboarding: '', Join: 'join' },
};

const { location, history } = window;
// The navigator drops the fragment from the address, so the tab keeps the code for a reload.
const LINKED_CODE = 'linkedCode';
if (location.pathname.startsWith('/join') && location.hash)
  sessionStorage.setItem(LINKED_CODE, location.hash.slice(1));

// A reload closes the sheet, so its entry goes. An address opened afresh gets Rooms beneath it, for Back.
if (location.search === WITH_SHEET && history.state) history.back();
else if (location.pathname !== '/' && !history.state) {
  const { pathname } = location;
  history.replaceState(null, '', '/');
  history.pushState({}, '', pathname);
}

export const linkingFor = (hasHome: boolean): LinkingOptions<StackRoutes> | undefined => ({
  prefixes: [],
  config: hasHome ? WITH_HOME : WITHOUT_HOME,
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
  // A sheet has its screen's address.
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => name !== 'Sheet');
    const path = getPathFromState({ ...state, routes, index: routes.length - 1 } as typeof state, options);
    return routes.length < state.routes.length ? path + WITH_SHEET : path;
  },
});

export function resetAddress(): void {
  history.replaceState(null, '', '/');
}

export function watchLinkedCode(listener: (code: string) => void): () => void {
  function onChange({ newURL }: HashChangeEvent) {
    const code = new URL(newURL).hash.slice(1);
    if (!code) return;
    sessionStorage.setItem(LINKED_CODE, code);
    listener(code);
  }
  const linkedCode = sessionStorage.getItem(LINKED_CODE);
  if (linkedCode) listener(linkedCode);
  window.addEventListener('hashchange', onChange);
  return () => {
    sessionStorage.removeItem(LINKED_CODE);
    window.removeEventListener('hashchange', onChange);
  };
}
