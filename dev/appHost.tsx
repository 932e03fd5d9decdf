import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import { parseDocument } from '../src/storage/document';
import { deleteAllData, restoreDocument } from '../src/store/actions/replaceActions';
import { createAppContext } from '../src/store/appContext';

export interface AppHost {
  HostedApp(): ReactElement | null;
  /** Stops the app, replaces all of its data with `json` and resolves once it has relaunched. */
  loadDocument(json: unknown): Promise<void>;
}

/** Runs the app so that development tools can restart it on other data. */
export function createAppHost(baseServices: AppServices): AppHost {
  const hostStore = createStore(() => ({ isRunning: true, launchCount: 0 }));
  let handleLaunch: (() => void) | undefined;

  const services: AppServices = {
    ...baseServices,
    appWindow: {
      ...baseServices.appWindow,
      hideSplashScreen() {
        baseServices.appWindow.hideSplashScreen();
        handleLaunch?.();
      },
    },
  };

  function relaunchApp(): Promise<void> {
    return new Promise((resolve) => {
      handleLaunch = resolve;
      hostStore.setState(({ launchCount }) => ({ isRunning: true, launchCount: launchCount + 1 }));
    });
  }

  return {
    HostedApp() {
      const { isRunning, launchCount } = useStore(hostStore);
      return isRunning ? <App key={launchCount} services={services} /> : null;
    },
    async loadDocument(json) {
      const document = parseDocument(json, services.deviceSettings.getRegionalSettings());
      hostStore.setState({ isRunning: false });
      try {
        const context = createAppContext(services);
        await deleteAllData(context);
        await restoreDocument(context, document);
      } finally {
        await relaunchApp();
      }
    },
  };
}
