import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../hooks/useTheme";

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Stacks `children` with a divider between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const items = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          {item}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
