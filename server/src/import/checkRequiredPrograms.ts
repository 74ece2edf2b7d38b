import { runProgram } from './runProgram';

const REQUIRED_PROGRAMS = [
  { command: 'osmium', packageName: 'osmium-tool' },
  // Valhalla's configuration generator is a Python script.
  { command: 'python3', packageName: 'Python 3' },
];

export async function checkRequiredPrograms(): Promise<void> {
  for (const { command, packageName } of REQUIRED_PROGRAMS) {
    await runProgram(command, ['--version']).catch(() => {
      throw new Error(
        `Cannot run the ${command} command. Install ${packageName} and add it to PATH.`,
      );
    });
  }
}
