/** The most that one upload or download of the regulator's data may hold. Its largest file is 98 MB. */
export const SOURCE_LIMITS = { bytes: 500 * 1024 * 1024, files: 500 };
