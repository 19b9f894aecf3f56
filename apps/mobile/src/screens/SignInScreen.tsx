import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SignInFlow } from '../features/account/sign-in/SignInFlow';

export function SignInScreen() {
  return (
    <Screen>
      <ScreenHeader title="Sign in to Tuckleaf" />
      <ScrollContent>
        <SignInFlow />
      </ScrollContent>
    </Screen>
  );
}
