import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AutomaticSync } from '../components/syncStatus/AutomaticSync.js';
import { useRecoverInterruptedWork } from '../hooks/recovery.js';
import { ActionPlanScreen } from '../screens/ActionPlanScreen.js';
import { BrandingScreen } from '../screens/BrandingScreen.js';
import { ChecklistRunnerScreen } from '../screens/ChecklistRunnerScreen.js';
import { ColleagueDraftScreen } from '../screens/ColleagueDraftScreen.js';
import { CompletedInspectionScreen } from '../screens/CompletedInspectionScreen.js';
import { DashboardListScreen } from '../screens/DashboardListScreen.js';
import { DraftDetailsScreen } from '../screens/DraftDetailsScreen.js';
import { FindingEditorScreen } from '../screens/FindingEditorScreen.js';
import { FollowUpReportScreen } from '../screens/FollowUpReportScreen.js';
import { HistoryScreen } from '../screens/HistoryScreen.js';
import { ImportPreviewScreen } from '../screens/ImportPreviewScreen.js';
import { MemberScreen } from '../screens/MemberScreen.js';
import { NewInspectionScreen } from '../screens/NewInspectionScreen.js';
import { NewMemberScreen } from '../screens/NewMemberScreen.js';
import { NewTemplateItemScreen } from '../screens/NewTemplateItemScreen.js';
import { PhotoMarkupScreen } from '../screens/PhotoMarkupScreen.js';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen.js';
import { ReportScreen } from '../screens/ReportScreen.js';
import { RepresentativeScreen } from '../screens/RepresentativeScreen.js';
import { RepresentativeSignatureScreen } from '../screens/RepresentativeSignatureScreen.js';
import { ReviewScreen } from '../screens/ReviewScreen.js';
import { ScheduleEditorScreen } from '../screens/ScheduleEditorScreen.js';
import { TemplateEditorScreen } from '../screens/TemplateEditorScreen.js';
import { TemplateImportScreen } from '../screens/TemplateImportScreen.js';
import { TemplateItemScreen } from '../screens/TemplateItemScreen.js';
import { TemplateSearchScreen } from '../screens/TemplateSearchScreen.js';
import { TemplateSectionScreen } from '../screens/TemplateSectionScreen.js';
import { SecondCompletionScreen } from '../screens/SecondCompletionScreen.js';
import { SyncScreen } from '../screens/SyncScreen.js';
import { MainDrawer } from './MainDrawer.js';
import { SUPERVISOR_GROUP_PROPS } from './supervisorGroup.js';

const Stack = createNativeStackNavigator();

// iOS swipes back from anywhere on the screen, which would take over a stroke or a drag.
const NO_BACK_SWIPE = { gestureEnabled: false };

export function SignedInNavigator() {
  const navigationRef = useNavigationContainerRef();

  function openPhotoOwner({ owner, isDraft, itemIndex }) {
    const { ownerType, inspectionId, itemId, findingId } = owner;
    if (ownerType === 'closure') {
      navigationRef.navigate('ActionPlan', { findingId });
    } else if (isDraft) {
      navigationRef.navigate('ChecklistRunner', { inspectionId, targetItemIndex: itemIndex });
    }
    if (ownerType === 'finding') {
      navigationRef.navigate('FindingEditor', { findingId, inspectionId, itemId });
    }
  }

  const recoverInterruptedWork = useRecoverInterruptedWork(openPhotoOwner);

  return (
    <NavigationContainer ref={navigationRef} onReady={recoverInterruptedWork}>
      <AutomaticSync onOpenSync={() => navigationRef.navigate('Sync')} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
        <Stack.Screen name="ChecklistRunner" component={ChecklistRunnerScreen} />
        <Stack.Screen name="DraftDetails" component={DraftDetailsScreen} />
        <Stack.Screen name="FindingEditor" component={FindingEditorScreen} />
        <Stack.Screen name="ActionPlan" component={ActionPlanScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Representative" component={RepresentativeScreen} />
        <Stack.Screen
          name="RepresentativeSignature"
          component={RepresentativeSignatureScreen}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen name="CompletedInspection" component={CompletedInspectionScreen} />
        <Stack.Screen name="ColleagueDraft" component={ColleagueDraftScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="FollowUpReport" component={FollowUpReportScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SecondCompletion" component={SecondCompletionScreen} />
        {/* Sync is in the drawer too. A stacked screen opens this one, so that Back returns to it. */}
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Group screenOptions={{ ...NO_BACK_SWIPE, animation: 'fade' }}>
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
        </Stack.Group>
        <Stack.Group {...SUPERVISOR_GROUP_PROPS}>
          <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
          <Stack.Screen name="TemplateSection" component={TemplateSectionScreen} />
          <Stack.Screen name="TemplateItem" component={TemplateItemScreen} />
          <Stack.Screen name="NewTemplateItem" component={NewTemplateItemScreen} />
          <Stack.Screen name="TemplateSearch" component={TemplateSearchScreen} />
          <Stack.Screen name="TemplateImport" component={TemplateImportScreen} />
          <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          <Stack.Screen name="Branding" component={BrandingScreen} />
          <Stack.Screen name="NewMember" component={NewMemberScreen} />
          <Stack.Screen name="Member" component={MemberScreen} />
          <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
          <Stack.Screen name="DashboardList" component={DashboardListScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
