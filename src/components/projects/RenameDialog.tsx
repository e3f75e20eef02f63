import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { COLORS, MAX_FONT_SCALE, tw } from '@/constants/theme';
import { markEdited, type Project } from '@/domain/project';
import { projectNameSchema } from '@/domain/projectName';
import { useStores } from '@/hooks/useApp';
import { reportErrors } from '@/utils/reportErrors';

interface RenameDialogProps {
    isVisible: boolean;
    project: Project;
    onClose: () => void;
    onHidden: () => void;
}

export function RenameDialog({ project, ...dialogProps }: RenameDialogProps): ReactElement {
    const { projects } = useStores();
    const [text, setText] = useState(project.name);
    const inputRef = useRef<TextInput>(null);
    const name = projectNameSchema.safeParse(text);

    function saveName(): void {
        if (!name.success) return;
        const isSaved = reportErrors('The name wasn’t saved', () =>
            projects.updateProject(project.id, (current) =>
                markEdited({ ...current, name: name.data }),
            ),
        );
        if (isSaved) dialogProps.onClose();
    }

    return (
        <Dialog
            {...dialogProps}
            hasTextInput
            title="Rename project"
            confirm={{ label: 'Save', onPress: saveName, isDisabled: !name.success }}
            isDismissible={text === project.name}
            onShown={() => inputRef.current?.focus()}>
            <TextInput
                ref={inputRef}
                aria-label="Project name"
                value={text}
                onChangeText={setText}
                onSubmitEditing={saveName}
                selectTextOnFocus
                submitBehavior="submit"
                returnKeyType="done"
                keyboardAppearance="dark"
                placeholder="Project name"
                placeholderTextColor={COLORS.textMuted}
                selectionColor={tw.color('accent/50')}
                cursorColor={COLORS.accent}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={tw.style(
                    'mt-2 h-13 rounded-card border bg-background px-4 font-regular text-[17px] text-text',
                    name.success ? 'border-border' : 'border-danger',
                )}
            />
            <View style={tw`flex-row justify-between gap-3`}>
                <AppText
                    accessibilityLiveRegion="polite"
                    variant="small"
                    color="danger"
                    style={tw`flex-1`}>
                    {name.error?.issues[0]?.message}
                </AppText>
                <AppText variant="monoSmall" color="textMuted">
                    {text.trim().length}/{MAX_PROJECT_NAME_LENGTH}
                </AppText>
            </View>
        </Dialog>
    );
}
