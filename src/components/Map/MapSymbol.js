import {View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';

const Part = ({path, text, size, fill = 'none', stroke, width, dash, at: [x, y] = [0, 0]}) =>
    path ? (
        <Path
            d={path}
            transform={`translate(${x} ${y})`}
            fill={fill}
            fillRule="evenodd"
            stroke={stroke}
            strokeWidth={width}
            strokeDasharray={dash}
            strokeLinejoin="round"
            strokeLinecap={dash ? 'butt' : 'round'}
        />
    ) : (
        <Text x={x} y={y} fill={fill} fontSize={size} fontFamily="sans-serif" fontWeight="bold" textAnchor="middle">
            {text}
        </Text>
    );

/** A symbol of rules/map/symbols.js, as the map paints it. */
export const MapSymbol = ({parts, width = 36, height = 36, scale = 1}) => (
    <View aria-hidden>
        <Svg width={width * scale} height={height * scale} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
            {parts.map((part, index) => (
                <Part key={index} {...part} />
            ))}
        </Svg>
    </View>
);
