import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components';

/** A ListRow that opens the route `routeName`. */
export function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
