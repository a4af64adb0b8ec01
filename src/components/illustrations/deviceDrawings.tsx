import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {ROUND_LINE, type DrawingProps} from './drawing';

function Phone({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Rect
        x={80}
        y={16}
        width={80}
        height={148}
        rx={16}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Rect
        x={108}
        y={25}
        width={24}
        height={7}
        rx={3.5}
        fill={colors.primary}
      />
    </>
  );
}

export function LockedPhoneDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Phone colors={colors} />
      <Path
        d="M109 86V76a11 11 0 0 1 22 0V86"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={5}
      />
      <Rect x={101} y={84} width={38} height={30} rx={7} fill={colors.runner} />
      <G {...ROUND_LINE} stroke={colors.shadow} strokeWidth={5}>
        <Path d="M176 72q12 18 0 36M64 72q-12 18 0 36" />
        <Path d="M192 60q20 30 0 60M48 60q-20 30 0 60" opacity={0.45} />
      </G>
    </>
  );
}

export function LockScreenDrawing({colors}: DrawingProps): ReactNode {
  return (
    <>
      <Phone colors={colors} />
      <Path
        d="M104 56H136"
        {...ROUND_LINE}
        stroke={colors.divider}
        strokeWidth={12}
      />
      <Rect
        x={44}
        y={86}
        width={152}
        height={58}
        rx={14}
        fill={colors.heroHighlight}
      />
      <G {...ROUND_LINE} strokeWidth={6}>
        <Path d="M60 107H98" stroke={colors.band30} strokeWidth={14} />
        <Path d="M132 108H148M164 108H182" stroke={colors.onHero} />
        <Path d="M58 129H182" stroke={colors.hero} />
        <Path d="M58 129H140" stroke={colors.heroRunner} />
      </G>
    </>
  );
}

interface FileDrawingProps extends DrawingProps {
  badgeFill: string;
  symbolColor: string;
  symbolPath: string;
}

function FileWithBadge({
  colors,
  badgeFill,
  symbolColor,
  symbolPath,
}: FileDrawingProps): ReactNode {
  return (
    <>
      <Rect
        x={56}
        y={40}
        width={84}
        height={108}
        rx={12}
        fill={colors.shadow}
        opacity={0.4}
        transform="rotate(-10 98 94)"
      />
      <Rect
        x={82}
        y={30}
        width={92}
        height={120}
        rx={12}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Path
        d="M102 92C100 62 122 52 128 70S156 78 154 54"
        {...ROUND_LINE}
        stroke={colors.runner}
        strokeWidth={5}
      />
      <Path
        d="M102 114H140M102 128H126"
        {...ROUND_LINE}
        stroke={colors.divider}
        strokeWidth={6}
      />
      <Circle
        cx={174}
        cy={134}
        r={21}
        fill={badgeFill}
        stroke={colors.card}
        strokeWidth={4}
      />
      <Path
        d={symbolPath}
        {...ROUND_LINE}
        stroke={symbolColor}
        strokeWidth={4}
      />
    </>
  );
}

export function ImportDrawing({colors}: DrawingProps): ReactNode {
  return (
    <FileWithBadge
      colors={colors}
      badgeFill={colors.primary}
      symbolColor={colors.onPrimary}
      symbolPath="M174 124V143M166 136L174 144L182 136"
    />
  );
}

export function BackupDrawing({colors}: DrawingProps): ReactNode {
  return (
    <FileWithBadge
      colors={colors}
      badgeFill={colors.primary}
      symbolColor={colors.onPrimary}
      symbolPath="M174 144V125M166 132L174 124L182 132"
    />
  );
}

export function FileAlertDrawing({colors}: DrawingProps): ReactNode {
  return (
    <FileWithBadge
      colors={colors}
      badgeFill={colors.dangerFill}
      symbolColor={colors.onFill}
      symbolPath="M174 124V136M174 144V144.5"
    />
  );
}
