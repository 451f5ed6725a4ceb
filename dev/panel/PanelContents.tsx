// The codes just "sent", the sample logins, the clock, and loopback calls.
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { isolate } from '@/i18n/bidi';
import type { DevServerState } from '../devServerState';
import { loopbackSwitch } from '../loopbackCalls';
import { SAMPLE_PEOPLE } from '../samples/people';
import type { DevServerClient } from './devServerClient';
import { PanelButton } from './PanelButton';

const POLL_MS = 1000;
const CODES_SHOWN = 4;

export function PanelContents({
  devServer,
  onSignedIn,
}: {
  devServer: DevServerClient;
  onSignedIn(): void;
}): ReactNode {
  const [state, setState] = useState<DevServerState>({ codes: [], daysPassed: 0 });
  const [problem, setProblem] = useState('');
  const { isOn: isLoopback } = useStore(loopbackSwitch);
  const attempt = (work: Promise<void>): void =>
    void work.then(
      () => setProblem(''),
      (error: unknown) => setProblem(String(error)),
    );

  useEffect(() => {
    const poll = (): void => void devServer.readState().then(setState, () => undefined);
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [devServer]);

  return (
    <ScrollView contentContainerStyle={styles.contents}>
      <Text style={styles.title}>Development panel</Text>
      {problem !== '' && <Text style={styles.problem}>{problem}</Text>}

      <Text style={styles.heading}>Codes just “sent”</Text>
      {state.codes.length === 0 && (
        <Text style={styles.plain}>Sign in with any Iraqi mobile number. No SMS is sent.</Text>
      )}
      {state.codes.slice(0, CODES_SHOWN).map(({ to, code }) => (
        <Text key={to + code} selectable style={styles.plain}>
          <Text style={styles.code}>{code}</Text> for {to}
        </Text>
      ))}
      {state.notice !== undefined && (
        <Text style={styles.plain}>Last notice, to {state.notice}</Text>
      )}

      <Text style={styles.heading}>Sample people (each tab is its own person)</Text>
      {Object.values(SAMPLE_PEOPLE).map(({ displayName, username, phone, pin, about }) => (
        <PanelButton
          key={username}
          title={`@${username} · ${isolate(displayName)}`}
          detail={`PIN ${pin} · ${about}`}
          onPress={() => attempt(devServer.signInAs(phone).then(onSignedIn))}
        />
      ))}

      <Text style={styles.heading}>Time</Text>
      <PanelButton
        title="Pass 24 h"
        detail={`Ages all data and runs the jobs. Days passed: ${state.daysPassed}`}
        onPress={() => attempt(devServer.passADay())}
      />

      <Text style={styles.heading}>Calls</Text>
      <PanelButton
        title={`Loopback media: ${isLoopback ? 'on' : 'off'}`}
        detail="Calls with no camera or microphone. Both people must turn it on."
        onPress={() => loopbackSwitch.setState({ isOn: !isLoopback })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  contents: { gap: 8 },
  title: { color: '#FFFFFF', fontSize: 18, fontWeight: '700' },
  heading: { marginTop: 10, color: '#6CC0F6', fontSize: 13, fontWeight: '700' },
  plain: { color: '#B9D4EE', fontSize: 13 },
  code: { color: '#FFFFFF', fontSize: 18, fontWeight: '700' },
  problem: { color: '#F29494', fontSize: 13 },
});
