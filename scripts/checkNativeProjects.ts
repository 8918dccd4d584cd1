/** Generates the native projects in a temporary directory and checks what they declare. */
import { checkAndroidProject } from './nativeProjects/checkAndroidProject';
import { checkIosProject } from './nativeProjects/checkIosProject';
import { withGeneratedProjects } from './nativeProjects/generatedProjects';

async function checkNativeProjects(): Promise<void> {
  for (const isCarPlayEnabled of [false, true]) {
    await withGeneratedProjects({ isCarPlayEnabled }, async (projectRoot) => {
      await checkAndroidProject(projectRoot);
      checkIosProject(projectRoot, { isCarPlayEnabled });
    });
    console.log(`The native projects are valid ${isCarPlayEnabled ? 'with' : 'without'} CarPlay.`);
  }
}

void checkNativeProjects();
