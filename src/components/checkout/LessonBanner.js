import { StyleSheet, View } from "react-native";
import {
  describeTimeZone,
  formatDay,
  formatLessonTime,
  LESSON_DURATION_MIN,
} from "@/helpers/lessonTimes";
import { colors, radii, spacing } from "@/theme";
import { Icon } from "../Icon";
import { TeacherBanner } from "../teachers/TeacherBanner";
import { Text } from "../Text";

function LessonDetail({ icon, title, description }) {
  return (
    <View accessible style={styles.detail}>
      <Icon name={icon} color={colors.accent.fill} />
      <View style={styles.text}>
        <Text variant="bodyBold" color={colors.bannerText}>
          {title}
        </Text>
        <Text variant="caption" color={colors.bannerTextSecondary}>
          {description}
        </Text>
      </View>
    </View>
  );
}

export function LessonBanner({ lesson }) {
  const { teacherName, teacherSchool, teacherPhotoUrl, startAt } = lesson;
  return (
    <TeacherBanner
      name={teacherName}
      school={teacherSchool}
      photoUrl={teacherPhotoUrl}
      photoSize={60}
    >
      <View style={styles.details}>
        <LessonDetail
          icon="calendar"
          title={formatDay(startAt)}
          description={`${formatLessonTime(startAt)}, ${describeTimeZone(startAt)}`}
        />
        <LessonDetail
          icon="videocam"
          title={`${LESSON_DURATION_MIN}-minute video lesson`}
          description="One to one. Join from My lessons."
        />
      </View>
    </TeacherBanner>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.bannerControl,
  },
  detail: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
