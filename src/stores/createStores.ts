import type { Services } from '@/services/types';

import { createEditorStore, type EditorStore } from './editorStore';
import { createExportStore, type ExportStore } from './exportStore';
import { createImportStore, type ImportStore } from './importStore';
import { createProjectsStore, type ProjectsStore } from './projectsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTakeActions, type TakeActions } from './takeActions';

export interface Stores {
    settings: SettingsStore;
    projects: ProjectsStore;
    editor: EditorStore;
    imports: ImportStore;
    takes: TakeActions;
    exporter: ExportStore;
}

export function createStores(services: Services): Stores {
    const settings = createSettingsStore(services.records);
    const projects = createProjectsStore(services, settings);
    const editor = createEditorStore(services, projects);
    return {
        settings,
        projects,
        editor,
        imports: createImportStore(services, projects, editor),
        takes: createTakeActions(services, projects, editor),
        exporter: createExportStore(services),
    };
}
