import '../global.css';
import type { ReactElement } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { Startup } from '@/components/startup/Startup';

export default function RootLayout(): ReactElement {
  return (
    <Startup>
      <RootNavigator />
    </Startup>
  );
}
