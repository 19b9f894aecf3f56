import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';

export function SignInButton() {
  const navigation = useNavigation();
  return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
}
