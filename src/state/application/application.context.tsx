import { createContext, type ReactNode, use } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Application } from './application';

const ApplicationContext = createContext<Application | null>(null);

interface ApplicationProviderProps {
  application: Application;
  children: ReactNode;
}

export function ApplicationProvider({
  application,
  children,
}: ApplicationProviderProps): ReactNode {
  return (
    <ApplicationContext value={application}>
      <I18nextProvider i18n={application.preferences.i18n}>{children}</I18nextProvider>
    </ApplicationContext>
  );
}

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (application === null) throw new Error('useApplication requires an ApplicationProvider');
  return application;
}
