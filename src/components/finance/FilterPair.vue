<template>
  <div class="filters"><slot /></div>
</template>

<style scoped>
.filters {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 16rem));
  gap: 0.5rem;
}
</style>
