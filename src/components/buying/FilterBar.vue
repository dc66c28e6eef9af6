<template>
  <div class="filters"><slot /></div>
</template>

<style scoped>
/* Pulled out by its controls' own padding, so that their words line up with the list below. */
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 4px;
  margin: -12px -8px 0;
}
</style>
