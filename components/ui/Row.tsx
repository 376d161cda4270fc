import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCramped } from '@/hooks/use-text-room';

import { IconBadge, type Glyph, type Tone } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** A figure at the row's end, and the word under it. */
  value?: string;
  valueCaption?: string;
  /** Makes the row a radio button. */
  checked?: boolean;
  onPress?: () => void;
  /** Buttons of their own, outside the row's touch area. */
  actions?: ReactNode;
}

export function Row(props: Props): ReactElement {
  const {
    title,
    detail,
    icon,
    tone = 'primary',
    value,
    valueCaption,
    checked,
    onPress,
    actions,
  } = props;
  const isCramped = useIsCramped();
  const layout = 'min-h-16 shrink grow flex-row items-center gap-3 py-3';

  const content = (
    <>
      {checked !== undefined && (
        <View
          className={`h-5 w-5 rounded-full ${checked ? 'border-[6px] border-primary' : 'border-2 border-muted'}`}
        />
      )}
      {icon && !isCramped && <IconBadge glyph={icon} tone={tone} />}
      <View className={`flex-1 ${isCramped ? 'gap-1' : 'flex-row items-center gap-3'}`}>
        <View className={isCramped ? '' : 'flex-1'}>
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value !== undefined && (
          <View className={isCramped ? '' : 'max-w-[50%] items-end'}>
            <Text variant="lead" className="max-w-full">
              {value}
            </Text>
            {valueCaption ? <Text variant="caption">{valueCaption}</Text> : null}
          </View>
        )}
      </View>
    </>
  );
  const body = onPress ? (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      className={`${layout} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={layout}>{content}</View>
  );

  if (!actions) return body;
  return (
    <View className={isCramped ? 'pb-2' : 'flex-row items-center gap-2'}>
      <View className={isCramped ? '' : 'flex-1'}>{body}</View>
      <View className="-mr-2 flex-row flex-wrap items-center">{actions}</View>
    </View>
  );
}
