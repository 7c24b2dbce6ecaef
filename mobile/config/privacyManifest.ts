import { INVENTORY } from '@wildfire-map/core/privacy/inventory';
import type { ExpoConfig } from 'expo/config';

/** What React Native, AsyncStorage and Expo's modules give as their reasons, for the app's own files and timers. */
const REASONS = { UserDefaults: 'CA92.1', FileTimestamp: 'C617.1', SystemBootTime: '35F9.1', DiskSpace: 'E174.1' };

/** Apple's privacy manifest, from the inventory. */
export const privacyManifest = (): NonNullable<ExpoConfig['ios']>['privacyManifests'] => ({
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: INVENTORY.flatMap(({ declaredAs }) => declaredAs?.apple ?? []).map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    // Reports of one install share an id, so "linked" is the cautious answer, though the id names nobody.
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['AppFunctionality', 'Analytics'].map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([api, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
});
