<resources>
  <!-- The values of src/app/ui/theme.ts. -->
  <color name="paper">#FBF7EF</color>
  <color name="link">#624000</color>
  <color name="accent">#F2A900</color>
  <color name="icon_background">#FBF7EF</color>
</resources>
