import { Image } from 'expo-image';
import { View } from 'react-native';
import logo from '../../../assets/logo.png';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../context/ThemeContext';

const LOGO_SIZE = 72;

export function BrandHeader() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <Image source={logo} style={styles.logo} />
      <AppText variant="brand" role="heading">
        Hopword
      </AppText>
      <AppText color="secondaryText" isCentered>
        Your team's links, one word away
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: { alignItems: 'center', marginVertical: spacing.lg },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: spacing.md },
});
