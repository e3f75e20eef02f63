import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { COLORS, MAX_FONT_SCALE, tw } from '@/constants/theme';
import { projectNameSchema } from '@/domain/projectName';

interface RenameDialogProps {
    isVisible: boolean;
    currentName: string;
    onSave: (name: string) => void;
    onClose: () => void;
    onHidden: () => void;
}

export function RenameDialog({
    currentName,
    onSave,
    ...dialogProps
}: RenameDialogProps): ReactElement {
    const [text, setText] = useState(currentName);
    const inputRef = useRef<TextInput>(null);
    const name = projectNameSchema.safeParse(text);

    function saveName(): void {
        if (name.success) onSave(name.data);
    }

    return (
        <Dialog
            {...dialogProps}
            hasTextInput
            title="Rename project"
            confirm={{ label: 'Save', onPress: saveName, isDisabled: !name.success }}
            isDismissible={text === currentName}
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
