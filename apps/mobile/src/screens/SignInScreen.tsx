import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SignInFlow } from '../features/account/sign-in/SignInFlow';
import { useAccount } from '../features/account/useAccount';

export function SignInScreen() {
  const { signedIn } = useAccount();
  return (
    <Screen>
      <ScreenHeader title={signedIn ? "You're signed in" : 'Sign in to Tuckleaf'} />
      <ScrollContent>
        <SignInFlow />
      </ScrollContent>
    </Screen>
  );
}
