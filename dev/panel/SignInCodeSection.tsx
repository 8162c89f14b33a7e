import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

import { fetchLatestCode } from '../fetchLatestCode';
import { GATEWAY_URL } from '../gatewayUrl';
import type { SignInCode } from '../signInCode';

const POLL_INTERVAL_MS = 1_000;

export const SignInCodeSection = (): ReactElement => {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      fetchLatestCode(GATEWAY_URL).then(setSignInCode, () => setSignInCode(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ListGroup title="Latest sign-in code">
      <ListRow
        icon={Mail}
        title={signInCode?.code ?? 'No code yet'}
        subtitle={signInCode?.email ?? 'Any address works here'}
      />
    </ListGroup>
  );
};
