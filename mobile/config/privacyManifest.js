// The iOS privacy manifest: what the server keeps, and why restricted system APIs are called.

const PURPOSES_BY_DATA_TYPE = {
  CrashData: ['AppFunctionality'],
  // The random install ID.
  DeviceID: ['AppFunctionality'],
  OtherDiagnosticData: ['AppFunctionality'],
  ProductInteraction: ['Analytics'],
  PurchaseHistory: ['AppFunctionality'],
};

// Repeats the reason codes of React Native and the Expo modules, because Apple does not read the
// manifest of every statically linked library. 0A2A.1 is left out: only a library may declare it.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: Object.entries(PURPOSES_BY_DATA_TYPE).map(([type, purposes]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: purposes.map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
