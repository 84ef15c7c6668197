import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FullResolutionCopy } from '../components/markup/FullResolutionCopy.js';
import { MarkupCanvas } from '../components/markup/MarkupCanvas.js';
import { ColorChoices, ToolChoices } from '../components/markup/MarkupTools.js';
import { ToolButton } from '../components/markup/ToolButton.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { IconButton } from '../components/ui/IconButton.js';
import { useMarkupEditor } from '../hooks/markup.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { layout } from '../styles/layout.js';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../styles/theme.js';

/** The route's params are `owner`, `photo` and the `uri` of its file. */
export function PhotoMarkupScreen({ route }) {
  const { owner, photo, uri } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [tool, setTool] = useState('arrow');
  const [color, setColor] = useState('red');
  // A capture does not wait for the image, and without it would be marks on black.
  const [imageStatus, setImageStatus] = useState('loading');
  const { imageRef, marks, isSaving, addMark, undoMark, saveMarks } = useMarkupEditor({
    owner,
    photo,
  });
  const barTextProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, isInverse: true };

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <FullResolutionCopy
        ref={imageRef}
        photo={photo}
        uri={uri}
        marks={marks}
        onDisplay={() => setImageStatus('displayed')}
        onError={() => setImageStatus('failed')}
      />
      <View style={[layout.row, styles.toolbar]}>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} isInverse />
        <AppText role="heading" variant="heading" style={layout.fill} {...barTextProps}>
          {t('markup.title')}
        </AppText>
        <Button
          label={t('common.save')}
          disabled={marks.length === 0 || imageStatus !== 'displayed'}
          isBusy={isSaving}
          onPress={saveMarks}
        />
      </View>
      <MarkupCanvas
        photo={photo}
        uri={uri}
        marks={marks}
        tool={tool}
        color={color}
        disabled={isSaving}
        onAddMark={addMark}
      />
      <View style={styles.toolbar}>
        <AppText style={layout.centeredText} {...barTextProps}>
          {imageStatus === 'failed' ? t('markup.unreadable') : t(`markup.hint.${tool}`)}
        </AppText>
        <ToolChoices value={tool} onChange={setTool} />
        <View style={layout.row}>
          <ColorChoices value={color} onChange={setColor} />
          <ToolButton
            icon="arrow-undo"
            label={t('markup.undo')}
            disabled={marks.length === 0 || isSaving}
            onPress={undoMark}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  toolbar: { padding: spacing.sm, gap: spacing.sm },
});
