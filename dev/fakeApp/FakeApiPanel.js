import { colors, radii, sizes, spacing, tones, typography } from '@rondalog/mobile/styles/theme.js';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { SEED_TEAMS } from '../seed/teams.js';

const CODE_POLL_INTERVAL_MS = 500;
// Narrower than a touch target, so that it covers only the margin of the app's screens.
const TAB_WIDTH = 20;
const TAB_HEIGHT = 88;

const SWITCH_TEXTS = {
  slow: { label: 'Slow', description: 'Each request takes several seconds' },
  offline: { label: 'Offline', description: 'The phone has no network' },
  refusing: { label: 'Refusing', description: 'Pushes and uploads get 403' },
};

const LOGIN_EMAILS = SEED_TEAMS.flatMap(({ supervisor, inspectors }) =>
  [supervisor, ...inspectors].map(({ email }) => email),
);

function SignInCode({ fakeApi }) {
  const [signInCode, setSignInCode] = useState(fakeApi.getPendingSignInCode);

  useEffect(() => {
    const intervalId = setInterval(
      () => setSignInCode(fakeApi.getPendingSignInCode()),
      CODE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [fakeApi]);

  return (
    <View>
      <Text style={typography.secondary}>
        {signInCode ? `Sign-in code for ${signInCode.email}` : 'The sign-in code appears here for:'}
      </Text>
      <Text selectable style={signInCode ? typography.figure : typography.body}>
        {signInCode?.code ?? LOGIN_EMAILS.join('\n')}
      </Text>
    </View>
  );
}

function SwitchRow({ label, description, isOn, onChange }) {
  return (
    <View style={styles.switchRow}>
      <View style={styles.switchTexts}>
        <Text style={typography.label}>{label}</Text>
        <Text style={typography.secondary}>{description}</Text>
      </View>
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
    </View>
  );
}

/** A tab at the right edge, which opens the sign-in code and the switches. It is red while one is on. */
export function FakeApiPanel({ fakeApi, onSwitchChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [switches, setSwitches] = useState({ ...fakeApi.switches });
  const tone = Object.keys(SWITCH_TEXTS).some((name) => switches[name]) ? 'danger' : 'neutral';

  function changeSwitch(name, isOn) {
    onSwitchChange(name, isOn);
    setSwitches({ ...fakeApi.switches });
  }

  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.tab, { backgroundColor: tones[tone].solid }]}
      >
        <Text allowFontScaling={false} style={styles.tabLabel}>
          Fake API
        </Text>
      </Pressable>
      {isOpen && (
        <View style={[styles.panel, { borderColor: tones[tone].solid }]}>
          <SignInCode fakeApi={fakeApi} />
          {Object.entries(SWITCH_TEXTS).map(([name, texts]) => (
            <SwitchRow
              key={name}
              {...texts}
              isOn={switches[name]}
              onChange={(isOn) => changeSwitch(name, isOn)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '30%',
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  tab: {
    width: TAB_WIDTH,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    overflow: 'hidden',
  },
  tabLabel: {
    ...typography.label,
    width: TAB_HEIGHT,
    color: colors.inverseText,
    textAlign: 'center',
    transform: [{ rotate: '-90deg' }],
  },
  panel: {
    width: 296,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderRightWidth: 0,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.surface,
  },
  switchRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  switchTexts: { flex: 1 },
});
