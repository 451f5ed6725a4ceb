// Leaves a payment's form for its outcome, so that going back cannot pay again.
import { useNavigation } from '@react-navigation/native';

export function useShowOutcome(backTo: 'Wallet' | 'AgentConsole'): () => void {
  const navigation = useNavigation();
  return () => {
    if (backTo === 'Wallet') navigation.navigate('Home', { screen: backTo }, { pop: true });
    else navigation.navigate(backTo, undefined, { pop: true });
    navigation.navigate('Payment');
  };
}
