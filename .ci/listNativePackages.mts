import { runExpoTool } from './runExpoTool.mts';

/** Returns the names of the packages that autolinking adds to a native build of the project. */
export function listNativePackages(platform: 'ios' | 'android', projectDirectory = '.'): string[] {
  const { modules } = runExpoTool<{ modules: { packageName: string }[] }>(
    ['expo-modules-autolinking', 'resolve', '--platform', platform],
    projectDirectory,
  );
  const { dependencies } = runExpoTool<{ dependencies: Record<string, unknown> }>(
    ['expo-modules-autolinking', 'react-native-config', '--platform', platform],
    projectDirectory,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
